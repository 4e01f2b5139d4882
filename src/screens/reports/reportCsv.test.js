import { parse } from 'papaparse';
import { createShopReport } from '../../../dev/testing/fixtures/reports';
import { createI18n } from '../../locales';
import { createShopReportFile } from './reportCsv';

function createFile({ shopName = 'Mộc Coffee', language = 'en', ...overrides } = {}) {
  const report = createShopReport({ from: '2027-01-09', to: '2027-01-10' }, overrides);
  return createShopReportFile(createI18n(language).t, { shopName, report, warnings: [null] });
}

const parseRows = ({ content }) => parse(content, { delimiter: ',', skipEmptyLines: true }).data;

const getItemRow = (name, amount = 1000) =>
  parseRows(createFile({ topItems: [{ name, qty: 1, amount }] })).at(-1);

test('starts with the UTF-8 byte order mark', () => {
  expect([...Buffer.from(createFile().content).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('has a row for each day under translated headers', () => {
  expect(createFile({ language: 'vi' }).content).toContain(
    'Ngày,Doanh thu (VND),Số hóa đơn\r\n2027-01-09,1000000,10\r\n2027-01-10,2000000,10\r\n',
  );
});

test.each(['=1+1', '+84 Combo', '-50% Trà', '@home', ' =1+1', '\t1', '=1+1\nCombo'])(
  'keeps the item name %j as text',
  (name) => {
    expect(getItemRow(name)[0]).toBe(`'${name}`);
  },
);

test('keeps a shop name that looks like a formula as text', () => {
  expect(parseRows(createFile({ shopName: '=Quán' }))[0]).toEqual(['Report', "'=Quán"]);
});

test('notes payments that do not match their totals', () => {
  expect(createFile({ hasPaymentMismatch: true }).content).toContain('do not match their totals');
});

test('keeps a negative amount as a number', () => {
  expect(getItemRow('Trà đào', -45_000)).toEqual(['Trà đào', '1', '-45000']);
});

test('keeps commas and quotes inside one cell', () => {
  expect(getItemRow('Trà "đặc biệt", ít đá')).toEqual(['Trà "đặc biệt", ít đá', '1', '1000']);
});

test("keeps path characters of the shop's name out of the file name", () => {
  expect(createFile({ shopName: '../Quán 24/7: "Đêm"' }).name).toBe(
    'quanlive_quan-24-7-dem_2027-01-09_2027-01-10.csv',
  );
});
