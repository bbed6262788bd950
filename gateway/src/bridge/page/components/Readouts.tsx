import type { ComponentChildren } from 'preact';

/** Shows each value of `rows` beside its key. */
export const Readouts = ({ rows }: { rows: Record<string, ComponentChildren> }) => (
  <dl class="rows">
    {Object.entries(rows).map(([label, value]) => (
      <div key={label} class="row">
        <dt>{label}</dt>
        <dd>{value}</dd>
      </div>
    ))}
  </dl>
);
