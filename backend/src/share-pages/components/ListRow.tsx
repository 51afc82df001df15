interface ListRowProps {
  title: string;
  /** A time, a day or a type, in a column of fixed width. */
  leading?: string;
  details?: string[];
  badge?: string | false;
  price?: string;
  priceUnit?: string;
  isHighlighted?: boolean;
}

export default function ListRow({
  title,
  leading,
  details = [],
  badge,
  price,
  priceUnit,
  isHighlighted,
}: ListRowProps) {
  return (
    <li class={isHighlighted ? 'highlighted' : undefined}>
      {leading !== undefined && <span class="leading">{leading}</span>}
      <div>
        {title} {badge && <mark>{badge}</mark>}
        {details.map(detail => detail && <small>{detail}</small>)}
      </div>
      {price && (
        <span class="trailing">
          {price}
          {priceUnit && <small>{priceUnit}</small>}
        </span>
      )}
    </li>
  );
}
