import { lightColors as colors } from '@triplicate/domain/look/tokens';

/** The look of the server's PDF, in the device's own typeface. */
export const STYLE_SHEET = `
  @page { margin: 36pt }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { color: ${colors.ink}; background: ${colors.sheet}; font: 10pt/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  @media screen { body { max-width: 612pt; margin: auto; padding: 18pt } }
  p, td { white-space: pre-line }
  small { display: block; color: ${colors.secondary}; font-size: 8.5pt }
  h1 { flex: 1; font-size: 22pt; line-height: 1.2 }
  h2 { margin: 16pt 0 4pt; color: ${colors.accent}; font-size: 14pt; break-after: avoid }
  h3 { margin: 12pt 0 6pt; font-size: 10pt; break-after: avoid }

  header { display: flex; align-items: center; gap: 14pt; padding: 14pt 0; border-top: 6pt solid ${colors.accent}; border-bottom: 1px solid ${colors.divider} }
  header img { max-width: 150pt; height: 44pt; object-fit: contain }
  header b { flex: 1; font-size: 15pt }
  header p { max-width: 36%; color: ${colors.secondary}; font-size: 8.5pt; text-align: right }
  .title { display: flex; align-items: center; gap: 16pt; margin: 16pt 0 }
  .pill { padding: 3pt 10pt; border-radius: 10pt; font-size: 8.5pt }
  .facts { display: flex; flex-wrap: wrap; margin-bottom: 10pt; padding: 8pt; border-radius: 10pt; background: ${colors.card} }
  .facts p { width: 33.3%; padding: 4pt 6pt }

  .answer { display: flex; padding: 6pt 0; border-bottom: 1px solid ${colors.divider} }
  .answer span { flex: none; width: 33.3%; padding-right: 14pt; color: ${colors.secondary} }

  table { width: 100%; margin-bottom: 8pt; border-collapse: collapse; table-layout: fixed }
  tr { break-inside: avoid }
  th, td { padding: 5pt 6pt; text-align: left; vertical-align: top }
  th { background: ${colors.card}; color: ${colors.secondary}; font-size: 8.5pt }
  td { border-bottom: 1px solid ${colors.divider} }
  .numeric { text-align: right }

  .totals { width: 56%; margin: 8pt 0 4pt auto; break-inside: avoid }
  .totals p { display: flex; justify-content: space-between; gap: 12pt; padding: 3pt 6pt }
  .totals p:last-child { margin-top: 4pt; padding: 8pt 6pt; border-radius: 6pt; background: ${colors['violet-tint']}; font-size: 12pt; font-weight: 600 }

  figure { display: inline-block; padding: 0 10pt 10pt 0; vertical-align: top; break-inside: avoid }
  .picture { display: flex; align-items: center; justify-content: center; width: 100%; object-fit: contain }
  .photo { width: 50% }
  .photo .picture { height: 192pt; margin-bottom: 4pt; border-radius: 8pt; background: ${colors.card} }
  .signature { width: 33.3% }
  .signature .picture { height: 58pt; margin-bottom: 4pt; border-bottom: 1px solid ${colors.outline} }
  .page-break { break-before: page }
`;
