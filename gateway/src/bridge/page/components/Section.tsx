import type { ComponentChildren } from 'preact';

interface SectionProps {
  title: string;
  id?: string;
  children: ComponentChildren;
}

export const Section = ({ title, id, children }: SectionProps) => (
  <section id={id} aria-label={title}>
    <h2>{title}</h2>
    <div class="card stack">{children}</div>
  </section>
);
