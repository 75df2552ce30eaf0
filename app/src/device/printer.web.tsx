import {createPortal} from 'react-dom';
import type {Printable, Printer} from './printer.types';

/** Its look is in `web/print.css`. */
const Page = ({content: {title, subtitle, sections}}: {content: Printable}) =>
  createPortal(
    <article className="printed">
      <header>
        <h1>{title}</h1>
        <p>{subtitle}</p>
      </header>
      {sections.map(section => (
        <section key={section.title}>
          <h2>{section.title}</h2>
          <dl>
            {section.lines.map(({label, note, value}, index) => (
              <div key={index}>
                <dt>
                  {label} {note && <small>{note}</small>}
                </dt>
                <dd>{value}</dd>
              </div>
            ))}
          </dl>
        </section>
      ))}
    </article>,
    document.body,
  );

export const printer: Printer | undefined = {Page, print: () => window.print()};
