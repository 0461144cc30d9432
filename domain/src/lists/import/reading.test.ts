import { describe, expect, it } from 'vitest';
import { readList } from './reading.ts';

const sheetOf = (lines, name = 'Sheet') => ({ name, rows: lines.map((line) => line.split('|')) });
const read = (kind, lines, choices = {}) => readList(kind, [sheetOf(lines)], choices);
const valuesOf = (...file) => read(...file).rows.map((row) => row.values);
const priceList = (...prices) => [
  'Name|Price',
  ...prices.map((price, at) => `Part ${at}|${price}`),
];

describe('the header', () => {
  it('is found below a title, beside an empty column', () => {
    const lines = ['|Price list||', '|||', '|Product|Supplier|Unit Cost ($)', '|Tape|Acme|2'];

    expect(read('materials', lines)).toMatchObject({
      headerRow: 3,
      rows: [{ row: 4, values: { name: 'Tape', unitPrice: '2' } }],
    });
  });

  it.each([
    ['materials', ['Item|Description', 'A-100|Tape'], { code: 0, name: 1 }],
    ['materials', ['Item|Description', '1|Tape', '2|Wire'], { name: 1 }],
    ['materials', ['Item|Total price|List price|Net price'], { name: 0, unitPrice: 3 }],
    ['materials', ['Cat. No.|Desc.|U/M', 'X1|Tape|roll'], { code: 0, name: 1, unit: 2 }],
    ['materials', ['Name|UOM', 'Conduit|C', 'Wire|M'], { name: 0, per: 1 }],
    ['trades', ['Craft|DT rate|O.T. rate|Rate'], { name: 0, overtimeRate: 2, regularRate: 3 }],
    ['employees', ['Emp #|Employee|Job title', '1|Ana|Welder'], { number: 0, name: 1, trade: 2 }],
    ['employees', ['Name|Status', 'Ana|Full time'], { name: 0 }],
  ])('of %s %j is mapped as %j', (kind, lines, mapping) => {
    expect(read(kind, lines).mapping).toEqual(mapping);
  });

  it('gives way to the user’s mapping', () => {
    const choices = { mapping: { name: 0, unitPrice: 2 } };

    expect(valuesOf('materials', ['Name|Price|Ours', 'Tape|3|2'], choices)).toEqual([
      { name: 'Tape', unitPrice: '2' },
    ]);
  });

  it('may be missing', () => {
    const choices = { headerRow: 0, mapping: { name: 0 } };

    expect(valuesOf('trades', ['Welder', 'Fitter'], choices)).toHaveLength(2);
  });

  it('picks the sheet of a workbook', () => {
    const sheets = [
      sheetOf(['Name|Trade', 'Ana|Welder']),
      sheetOf(['Name|Unit|Price', 'Tape|ea|2']),
    ];

    expect(readList('materials', sheets).sheet).toBe(1);
  });
});

describe('a price', () => {
  it.each([
    ['$1,284.50', '1284.5'],
    ['1.284,50 €', '1284.5'],
    ['1\u00a0284,5', '1284.5'],
    ["CHF 1'284.50", '1284.5'],
    ['0,125', '0.125'],
    ['.5', '0.5'],
    ['8.75E-02', '0.0875'],
    ['$94.50/hr', '94.5'],
    ['0', '0'],
  ])('written %s is %s', (written, unitPrice) => {
    expect(valuesOf('materials', priceList(written))).toMatchObject([{ unitPrice }]);
  });

  it.each([
    ['call', 'is not a number'],
    ['1,2,3', 'is not a number'],
    ['12 50', 'is not a number'],
    ['88.40/C', 'is not a number'],
    ['-4', 'Enter 0 or more'],
    ['0.123456', 'at most 4 decimals'],
  ])('written %s is a problem', (written, cause) => {
    expect(read('materials', priceList(written)).problems).toEqual([
      { row: 2, cause: expect.stringContaining(cause) },
    ]);
  });

  it.each([
    ['2,50', '1284'],
    ['2.50', '1.284'],
  ])('of 1.284 beside one of %s is %s', (other, unitPrice) => {
    expect(valuesOf('materials', priceList('1.284', other))[0]).toMatchObject({ unitPrice });
  });

  it.each([[['12']], [['2.50', '2,50']]])('of 1.284 beside %j is asked about', (others) => {
    expect(read('materials', priceList('1.284', ...others))).toMatchObject({
      question: { text: '1.284', point: '1.284', comma: '1284' },
      problems: [{ row: 2 }],
    });
  });

  it('follows the user’s answer', () => {
    expect(valuesOf('materials', priceList('1.284'), { decimalMark: 'comma' })).toMatchObject([
      { unitPrice: '1284' },
    ]);
  });
});

describe('per', () => {
  it.each([
    ['E', { per: 1 }],
    ['', { per: 1 }],
    ['c', { per: 100 }],
    ['M', { per: 1000 }],
    ['1,000', { per: 1000 }],
    ['100.00', { per: 100 }],
    ['100 ft', { per: 100, unit: 'ft' }],
    ['roll', { per: 1, unit: 'roll' }],
  ])('written "%s" is %j', (written, values) => {
    expect(valuesOf('materials', ['Name|Price|Per', `Wire|9|${written}`])).toMatchObject([values]);
  });

  it.each(['50', 'dozen', '1 dozen', '10,000'])('written "%s" is a problem', (written) => {
    expect(read('materials', ['Name|Price|Per', `Wire|9|${written}`]).problems).toHaveLength(1);
  });

  it('can stand in the price’s header', () => {
    expect(valuesOf('materials', ['Name|Price per 100', 'Wire|9'])).toMatchObject([{ per: 100 }]);
  });

  it('is not a thousand for a price per metre', () => {
    expect(valuesOf('materials', ['Name|Price/m', 'Wire|9'])[0].per).toBeUndefined();
  });
});

describe('rows that are not entries', () => {
  const withHeading = ['Name|Price', 'Fittings|', 'Elbow|2'];

  it('are reported if they are headings', () => {
    expect(read('materials', withHeading)).toMatchObject({
      headings: [{ row: 2, text: 'Fittings' }],
      rows: [{ row: 3 }],
    });
  });

  it('are entries after all if the user says so', () => {
    expect(valuesOf('materials', withHeading, { headingsAreEntries: true })).toHaveLength(2);
  });

  it.each(['Name|Price', 'Total|2', ' | '])('include "%s"', (line) => {
    expect(read('materials', ['Name|Price', 'Elbow|2', line])).toMatchObject({
      rows: [{ row: 2 }],
      problems: [],
    });
  });

  it('include a heading with a remark beside it, where items have codes', () => {
    const lines = ['Code|Name|Notes', '|Fittings|see page 2', 'A1|Elbow|'];

    expect(read('materials', lines).headings).toMatchObject([{ row: 2 }]);
  });

  it('don’t include an employee with no number', () => {
    expect(valuesOf('employees', ['ID|Name', '009|Ana', '|Ben'])).toHaveLength(2);
  });

  it('don’t include an employee with no trade', () => {
    expect(valuesOf('employees', ['Name|Trade', 'Ana|Welder', 'Ben|'])).toHaveLength(2);
  });

  it('don’t include a code that lacks its name', () => {
    expect(read('materials', ['Code|Name', 'A1|Elbow', 'A2|']).problems).toEqual([
      { row: 3, cause: 'It has no name.' },
    ]);
  });
});

describe('repeats', () => {
  it('of a name are separate entries if their codes differ', () => {
    expect(valuesOf('materials', ['Code|Name', 'A1|Elbow', 'A2|Elbow'])).toHaveLength(2);
  });

  it('of a whole row count once', () => {
    expect(read('materials', ['Name|Price', 'Elbow|2', 'Elbow|2.00'])).toMatchObject({
      rows: [{ row: 2 }],
      problems: [],
    });
  });

  it('of a code with other values are a problem', () => {
    expect(read('materials', ['Code|Name', 'A1|Elbow', 'A1|Tee']).problems).toEqual([
      { row: 3, cause: 'Row 2 also has the item code A1, with other values.' },
    ]);
  });
});

it.each([
  ['Last name|First name', 'Cruz|Ana'],
  ['Name|Surname', 'Ana|Cruz'],
  ['Name|Surname', 'Ana Cruz|Cruz'],
])('makes one name of "%s" holding "%s"', (...lines) => {
  expect(valuesOf('employees', lines)).toEqual([{ name: 'Ana Cruz' }]);
});

it.each([
  ['A1|Panel|1|284.00|yes', 'more cells than the header'],
  ['7.81E+11|Panel|2|yes', 'shortened by Excel'],
  ['A1|Panel|2|maybe', 'should be yes or no'],
  [`A1|${'x'.repeat(201)}|2|yes`, 'at most 200 characters'],
])('names what is wrong with row %#', (line, cause) => {
  expect(read('materials', ['Code|Name|Price|Active', line]).problems[0].cause).toContain(cause);
});
