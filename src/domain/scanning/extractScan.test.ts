import { extractScan } from './extractScan';

const catalog = {
  isKnownCode: (text: string) => ['412700112097', '11209', '12', 'TOTE-0042'].includes(text),
  hasSearchResults: (text: string) => ['milk', 'milk 1', '4127', '11209'].includes(text.trim()),
};

test.each([
  ['a known code, even if it has search results', '11209', '11209'],
  ['an unknown code', '036000291452', '036000291452'],
  ['a barcode after a typed word', 'milk412700112097', '412700112097'],
  ['a barcode after typed digits', 'milk 1412700112097', '412700112097'],
  ['a barcode after text without results', 'xyzzy412700112097', '412700112097'],
  ['a code with letters after a typed word', 'milkTOTE-0042', 'TOTE-0042'],
  ['a short code after a typed word', 'milk11209', '11209'],
  ['an unknown barcode after a typed word', 'milk036000291452', '036000291452'],
  ['the whole of an unknown barcode that ends in a short code', '036000211209', '036000211209'],
  ['the whole of an unknown label that ends in a short code', 'LOT-11209', 'LOT-11209'],
  ['the whole of typed words that end in a short code', 'milk 12', 'milk 12'],
])('finds %s', (_description, text, expectedScan) => {
  expect(extractScan(text, catalog)).toBe(expectedScan);
});

test.each(['milk', '4127'])('finds no scan in the search "%s"', text => {
  expect(extractScan(text, catalog)).toBeNull();
});
