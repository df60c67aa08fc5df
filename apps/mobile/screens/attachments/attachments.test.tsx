import { documentRoutes } from '@rare/core/contract/uploads';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { shareFile } from '../../lib/files/share-file';
import { newId } from '../../lib/ids';
import { useUploads } from '../../lib/images/use-uploads';
import { answer, press, sentTo, show, signIn } from '../../testing/app';
import { Attachments } from './Attachments';
import { AttachmentsField } from './AttachmentsField';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: class extends Blob {
    constructor() {
      super(['%PDF-']);
    }
    upload = mockUpload;
  },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../lib/files/share-file');

const pdf = {
  id: newId(),
  pdfName: '진단서.pdf',
  bytes: 9,
  width: 0,
  height: 0,
  description: null,
};
beforeEach(() => signIn());

test('a PDF is uploaded under its name, and takes up a place until it is removed', async () => {
  function Form() {
    const uploads = useUploads(...useState([]));
    return <AttachmentsField pdfs most={1} uploads={uploads} errorAt={() => undefined} />;
  }
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.pdf', name: pdf.pdfName }] });
  mockUpload.mockResolvedValue({ status: 201, body: JSON.stringify(pdf) });
  show(<Form />);
  await press('Add a PDF');
  await screen.findByText(pdf.pdfName);
  expect(decodeURI(mockUpload.mock.lastCall[0])).toContain('/api/documents?name=진단서.pdf');
  expect(screen.queryByText('Add photos')).toBeNull();
  await press('Remove 진단서.pdf');
  await screen.findByText('Add photos');
});

test('a listed PDF is fetched with the token and handed over as a file', async () => {
  const read = answer(documentRoutes.read, {});
  show(<Attachments files={[pdf]} />);
  await press('진단서.pdf, PDF, 0.1 MB');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(shareFile.mock.lastCall.slice(0, 2)).toEqual([pdf.pdfName, 'application/pdf']);
  expect(sentTo(read).headers.Authorization).toBe('Bearer access');
});
