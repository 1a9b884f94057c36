import {buildBulletinContent} from '../../test/bulletinFixtures';
import {buildSample, buildTreatment} from '../../test/factories';
import {buildFormDocuments, fillHeaderTexts} from '../../test/formDocuments';

/** Builds the four forms with `text` in every text field. */
function buildDocuments(text: string) {
  const visit = {
    property: {block: text, side: text, street: text, number: text, complement: text},
    samples: [buildSample({sampleNumber: text, isPositive: true})],
    treatment: buildTreatment({
      larvicideProduct: text,
      larvicideGrams: 1,
      adulticideProduct: text,
      adulticideLoads: 1,
    }),
  };
  const content = buildBulletinContent([visit], {
    ...fillHeaderTexts(text),
    completedBlocks: [text],
  });
  return buildFormDocuments({...content, stateCode: text}, 'en');
}

function listTagNames(text: string) {
  return buildDocuments(text).map(({html}) => html.match(/<[^\s>]+/g));
}

it.each(['<script>alert(1)</script>', '"><img src=x>', '</td></table>', '<!--'])(
  'adds no element for %s',
  text => {
    expect(listTagNames(text)).toEqual(listTagNames('Centro'));
  },
);

it.each([
  ['<b>&amp;', '&lt;b&gt;&amp;amp;'],
  ['\'; DROP TABLE "visits"', '&#39;; DROP TABLE &quot;visits&quot;'],
  ['=1+1 % _ ../ 🦟\n2', '=1+1 % _ ../ 🦟\n2'],
  ['{{count}} $t(terms.agent) $&', '{{count}} $t(terms.agent) $&amp;'],
])('prints %j as text on every form', (text, expectedHtml) => {
  const htmlTexts = buildDocuments(text).map(({html}) => html);

  expect(htmlTexts).toEqual(Array(4).fill(expect.stringContaining(`>${expectedHtml}<`)));
});

it('keeps path separators out of the file names', () => {
  const fileNames = buildDocuments('../a/🦟').map(({fileName}) => fileName);

  expect(fileNames).toEqual([
    'FAD-01_2027-03-09_a_a.pdf',
    'LIRAa_2027-03-09_a_a.pdf',
    'FAD-07_2027-Week-10.pdf',
    'Ovitraps_2027-Week-10_a.pdf',
  ]);
});

it('forbids scripts and remote resources', () => {
  const [{html}] = buildDocuments('Centro');

  expect(html).toContain(`content="default-src 'none'; style-src 'unsafe-inline'"`);
});
