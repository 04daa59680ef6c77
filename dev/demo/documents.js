import { PDFDocument, StandardFonts, rgb } from 'pdf-lib';
import { DEMO_COMPANY } from '../company.js';

export const writePdf = async ({ name, category = 'document', expires_on }) => {
  const pdf = await PDFDocument.create();
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage([612, 792]);
  const lines = [
    `Held by: ${DEMO_COMPANY.name}`,
    expires_on && `Valid through: ${expires_on}`,
    'A made-up document for the demo company.',
  ];

  page.drawRectangle({ x: 0, y: 672, width: 612, height: 120, color: rgb(0.04, 0.24, 0.43) });
  page.drawText(category.toUpperCase(), {
    x: 56,
    y: 742,
    size: 12,
    font: bold,
    color: rgb(0.96, 0.72, 0.24),
  });
  page.drawText(name.replace(/\.pdf$/, ''), {
    x: 56,
    y: 708,
    size: 24,
    font: bold,
    color: rgb(1, 1, 1),
  });
  page.drawText(lines.filter(Boolean).join('\n'), { x: 56, y: 620, size: 15, lineHeight: 28 });
  return Buffer.from(await pdf.save());
};
