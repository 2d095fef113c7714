import { DOCUMENT_OPTIONS, extractText } from '@testing/documents';
import { buildInspection, buildInspectionResult } from '@testing/factories';

import { buildInspectionSheet } from './inspection-sheet';

const NG_RESULT = buildInspectionResult({
  label: 'Brakes',
  result: 'ng',
  note: 'Soft pedal',
  photoKey: 'key',
});
const INSPECTION = buildInspection({
  results: [
    buildInspectionResult({ label: 'Wipers' }),
    NG_RESULT,
    buildInspectionResult({ label: 'Air tank', result: 'na' }),
  ],
});

it("lists every item's result in the checklist's order", () => {
  const { html } = buildInspectionSheet(INSPECTION, {}, DOCUMENT_OPTIONS);

  expect(extractText(html)).toContain('1 Wipers ✓ OK 2 Brakes ✕ NG Soft pedal 3 Air tank – Not applicable');
});

it('inlines a photo', () => {
  const { html } = buildInspectionSheet(
    INSPECTION,
    { [NG_RESULT.itemId]: 'data:image/jpeg;base64,AAAA' },
    DOCUMENT_OPTIONS,
  );

  expect(html).toContain('src="data:image/jpeg;base64,AAAA"');
});

it('says when a photo exists but was not loaded', () => {
  expect(buildInspectionSheet(INSPECTION, {}, DOCUMENT_OPTIONS).html).toContain(
    'The photo could not be loaded',
  );
});
