import { Document, Page, type PageLayoutProps } from '@react-pdf/renderer';
import type { LabelledText, PrintedDocument } from '@triplicate/domain/documents/document';
import { lightColors, type Badge } from '@triplicate/domain/look/tokens';
import { createElement } from 'react';
import type { Pictures } from '../pictures.ts';
import { elementsOf } from './blocks.ts';
import { image, text, view } from './elements.ts';
import { inRowsOf } from './rows.ts';
import { styles } from './styles.ts';

const FACTS_IN_A_ROW = 3;

function letterhead({ company }: PrintedDocument, pictures: Pictures) {
  const logo = company.logoKey ? pictures.get(company.logoKey) : undefined;

  return view(
    { style: styles.letterhead },
    logo && image(styles.logo, logo),
    text(styles.companyName, company.name),
    text(styles.address, company.address),
  );
}

function pill({ label, tone }: Badge) {
  const colors = { color: lightColors[tone], backgroundColor: lightColors[`${tone}-tint`] };
  return view({ style: [styles.pill, colors] }, text(styles.strong, label));
}

function fact({ label, text: value }: LabelledText) {
  return view({ style: styles.fact }, text(styles.note, label), text(styles.strong, value));
}

function factsCard(facts: LabelledText[]) {
  const rows = inRowsOf(FACTS_IN_A_ROW, facts.map(fact));
  return view({ style: styles.facts }, ...rows.map((row) => view({ style: styles.row }, ...row)));
}

/** What every page has around its content. */
function frameOf({ company, title }: PrintedDocument) {
  return ({ children, pageNumber, totalPages }: PageLayoutProps) =>
    view(
      { style: { flexGrow: 1 } },
      view({ style: styles.band }),
      view({ style: styles.content }, children),
      view(
        { style: styles.footer },
        text(styles.footerTitle, `${company.name} · ${title}`),
        text(styles.pageNumber, `Page ${pageNumber} of ${totalPages}`),
      ),
    );
}

export function pagesOf(document: PrintedDocument, pictures: Pictures) {
  const { company, title, status, facts, blocks } = document;

  return createElement(
    Document,
    { title, author: company.name, creator: 'Triplicate', language: 'en' },
    createElement(
      Page,
      { size: 'LETTER', style: styles.page, layout: frameOf(document) },
      letterhead(document, pictures),
      view({ style: styles.titleRow }, text(styles.title, title), status && pill(status)),
      facts.length > 0 && factsCard(facts),
      ...blocks.flatMap((block) => elementsOf(block, pictures)),
    ),
  );
}
