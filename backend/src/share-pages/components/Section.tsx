import type { ComponentChildren } from 'preact';

interface SectionProps {
  title: string;
  detail?: string;
  children: ComponentChildren;
}

export default function Section({ title, detail, children }: SectionProps) {
  return (
    <section>
      <div class="heading">
        <h2>{title}</h2>
        {detail && <small>{detail}</small>}
      </div>
      {children}
    </section>
  );
}
