import type { ComponentChildren } from 'preact';

interface NoticeProps {
  tone: 'alarm' | 'warning';
  children: ComponentChildren;
}

export const Notice = ({ tone, children }: NoticeProps) => (
  <div class={`notice ${tone}`} role={tone === 'alarm' ? 'alert' : 'status'}>
    {children}
  </div>
);
