import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

export async function drawCertificatePdf(title: string, lines: string[]): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  const color = rgb(0.05, 0.11, 0.2);
  for (const [heading, text] of [
    [title, lines.join('\n')],
    ['Conditions', 'A sample that certifies nothing.'],
  ] as const) {
    const page = pdf.addPage([595, 842]);
    page.drawRectangle({
      x: 30,
      y: 30,
      width: 535,
      height: 782,
      borderColor: color,
      borderWidth: 3,
    });
    page.drawText(heading, { x: 70, y: 720, size: 34, font, color });
    page.drawText(text, { x: 70, y: 650, size: 20, lineHeight: 34, font, color });
  }
  return Buffer.from(await pdf.save());
}

/** `title` and `lines` must be free of XML markup. */
export function drawCardPhoto(title: string, lines: string[]): Promise<Buffer> {
  const text = lines.map((line, index) => `<text x="440" y="${380 + index * 70}">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" font-family="sans-serif" font-size="40">
    <rect width="1200" height="800" fill="#8a7a66"/>
    <rect x="100" y="100" width="1000" height="600" rx="36" fill="#f5f7fa"/>
    <rect x="100" y="150" width="1000" height="110" fill="#0e1b33"/>
    <text x="150" y="225" font-size="56" fill="white">${title}</text>
    <rect x="150" y="320" width="240" height="300" fill="#d5dbe5"/>
    <circle cx="270" cy="430" r="62" fill="#75839a"/><path d="M170 620a100 110 0 0 1 200 0z" fill="#75839a"/>
    ${text.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
