import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Context, Viewer } from '../../context';
import { uploadPdf } from './uploads.service';

/** A one-page PDF that says that it is a sample. */
function samplePdf(): string {
  const drawing = 'BT /F1 18 Tf 72 760 Td (A sample, not a real document.) Tj ET';
  const font = '<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources ${font} /Contents 4 0 R >>`,
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let index = 'xref\n0 5\n0000000000 65535 f \n';
  for (const [at, object] of objects.entries()) {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${at + 1} 0 obj\n${object}\nendobj\n`;
  }
  return `${body}${index}trailer\n<< /Size 5 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
}

/** Uploads a PDF for the demo to attach, and gives its id. */
export async function uploadSamplePdf(ctx: Context, owner: Viewer, name: string): Promise<string> {
  const folder = await mkdtemp(path.join(tmpdir(), 'rare-community-sample-'));
  try {
    const file = { path: path.join(folder, 'sample.pdf'), name };
    await writeFile(file.path, samplePdf());
    return (await uploadPdf(ctx, owner.id, file)).id;
  } finally {
    await rm(folder, { recursive: true });
  }
}
