import { StyleSheet } from '@react-pdf/renderer';
import { lightColors as colors } from '@triplicate/domain/look/tokens';
import { BODY_FONT, TITLE_FONT } from './fonts.ts';

const MARGIN = 44;
const LETTER_WIDTH = 612;
export const CONTENT_WIDTH = LETTER_WIDTH - 2 * MARGIN;

const RULE = `0.75 solid ${colors.divider}`;
const titleFont = { fontFamily: TITLE_FONT, fontWeight: 600 };

export const styles = StyleSheet.create({
  page: {
    fontFamily: BODY_FONT,
    fontSize: 9.5,
    color: colors.ink,
    // With this feature, Noto Sans draws "ị" in two parts and its dot lands under the letter before.
    fontFeatureSettings: { ccmp: false },
  },
  band: { height: 8, backgroundColor: colors.accent },
  content: { flexGrow: 1, marginHorizontal: MARGIN, marginTop: 30, marginBottom: 12 },
  footer: {
    flexDirection: 'row',
    gap: 24,
    marginHorizontal: MARGIN,
    marginBottom: 26,
    paddingTop: 8,
    borderTop: RULE,
    fontSize: 8,
    color: colors.hint,
  },
  footerTitle: { flex: 1, maxLines: 1, textOverflow: 'ellipsis' },
  pageNumber: { width: 80, textAlign: 'right' },

  letterhead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingBottom: 14,
    borderBottom: RULE,
  },
  logo: { height: 44, maxWidth: 150, objectFit: 'contain' },
  companyName: { ...titleFont, flex: 1, fontSize: 15 },
  address: { width: 190, fontSize: 8.5, color: colors.secondary, textAlign: 'right' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 16, marginVertical: 16 },
  title: { ...titleFont, flex: 1, fontSize: 22 },
  pill: { borderRadius: 10, paddingVertical: 3, paddingHorizontal: 10, fontSize: 8.5 },
  facts: { marginBottom: 10, padding: 8, borderRadius: 10, backgroundColor: colors.card },
  fact: { width: '33.3%', paddingVertical: 4, paddingHorizontal: 6 },

  row: { flexDirection: 'row' },
  note: { fontSize: 8, color: colors.secondary },
  strong: { fontWeight: 600 },
  heading: { ...titleFont, marginTop: 16, marginBottom: 4, fontSize: 14, color: colors.accent },
  label: { marginTop: 12, marginBottom: 6, fontWeight: 600 },

  answer: { flexDirection: 'row', paddingVertical: 6, borderBottom: RULE },
  question: { width: '33.3%', paddingRight: 14, color: colors.secondary },
  reply: { width: '66.7%' },
  passageLabel: { marginTop: 6, color: colors.secondary },
  passage: { paddingTop: 2, paddingBottom: 6, borderBottom: RULE },

  table: { marginBottom: 8 },
  tableHead: {
    flexDirection: 'row',
    borderRadius: 6,
    backgroundColor: colors.card,
    fontSize: 8,
    fontWeight: 600,
    color: colors.secondary,
  },
  tableRow: { flexDirection: 'row', borderBottom: RULE, fontSize: 9 },
  cell: { paddingVertical: 5, paddingHorizontal: 6 },

  totals: { width: '56%', marginLeft: '44%', marginBottom: 8 },
  subtotal: { flexDirection: 'row', gap: 12, paddingVertical: 3, paddingHorizontal: 6 },
  total: {
    ...titleFont,
    flexDirection: 'row',
    gap: 12,
    marginTop: 4,
    paddingVertical: 8,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: colors['violet-tint'],
    fontSize: 12,
  },
  totalLabel: { flex: 1 },
  amount: { textAlign: 'right' },

  figures: { flexDirection: 'row', gap: 12, marginBottom: 10 },
  photoFigure: { width: 256, gap: 4 },
  photoFrame: {
    height: 192,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.card,
  },
  signatureFigure: { width: 166 },
  signatureFrame: {
    height: 58,
    justifyContent: 'center',
    marginBottom: 4,
    paddingBottom: 2,
    borderBottom: `0.75 solid ${colors.outline}`,
  },
  picture: { width: '100%', height: '100%', objectFit: 'contain' },
  missing: { fontSize: 8, color: colors.secondary, textAlign: 'center' },
});
