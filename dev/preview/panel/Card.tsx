import type {ReactNode} from 'react';

interface Props {
  title: string;
  iconPath: string;
  children: ReactNode;
}

const Card = ({title, iconPath, children}: Props) => (
  <section className="card">
    <h2>
      <svg viewBox="0 0 24 24" aria-hidden>
        <path d={iconPath} />
      </svg>
      {title}
    </h2>
    {children}
  </section>
);

export default Card;
