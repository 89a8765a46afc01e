import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import type {PdfViewProps} from '../../../src/platform/PdfView';

/** Returns a data URL for each page. */
async function renderPages(uri: string): Promise<string[]> {
  const {getDocument, GlobalWorkerOptions} = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument(uri).promise;
  const pageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: 2});
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
    await page.render({canvasContext, viewport}).promise;
    pageUrls.push(canvas.toDataURL());
  }
  await pdf.destroy();
  return pageUrls;
}

export function BrowserPdfView({
  uri,
  label,
  onError,
}: PdfViewProps): ReactElement {
  const [pageUrls, setPageUrls] = useState<string[]>([]);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    renderPages(uri).then(setPageUrls, () => reportError());
  }, [uri]);

  return (
    <div tabIndex={0} style={{flex: 1, overflowY: 'auto'}}>
      {pageUrls.map((pageUrl, index) => (
        <img
          key={index}
          src={pageUrl}
          alt={`${label}, page ${index + 1}`}
          style={{width: '100%'}}
        />
      ))}
    </div>
  );
}
