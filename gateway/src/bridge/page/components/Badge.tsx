export interface BadgeProps {
  tone: 'alarm' | 'warning' | 'caution' | 'good' | 'neutral';
  label: string;
}

export const Badge = ({ tone, label }: BadgeProps) => <span class={`badge ${tone}`}>{label}</span>;
