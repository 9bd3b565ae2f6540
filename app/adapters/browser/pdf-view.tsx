import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PdfViewProps } from '@/file-ports';

const PDFJS_PATH = '/pdfjs';
// Safari draws nothing on a larger canvas.
const MAX_CANVAS_PIXELS = 16_000_000;

async function startLoadingTask(url: string): Promise<PdfJs.PDFDocumentLoadingTask> {
  const moduleUrl = `${PDFJS_PATH}/legacy/build/pdf.min.mjs`;
  const pdfJs = (await import(/* @metro-ignore */ moduleUrl)) as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = `${PDFJS_PATH}/legacy/build/pdf.worker.min.mjs`;
  return pdfJs.getDocument({
    url,
    cMapUrl: `${PDFJS_PATH}/cmaps/`,
    standardFontDataUrl: `${PDFJS_PATH}/standard_fonts/`,
    wasmUrl: `${PDFJS_PATH}/wasm/`,
  });
}

async function renderPage(pdf: PdfJs.PDFDocumentProxy, pageNumber: number, pixelWidth: number) {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.min(pixelWidth / width, Math.sqrt(MAX_CANVAS_PIXELS / (width * height))),
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
    role: 'img',
    ariaLabel: `Page ${pageNumber}`,
  });
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

export function PdfView({ uri, page, zoom, onLoad, onError }: PdfViewProps) {
  const frame = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy>();
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent((error: unknown) => {
    onError(error instanceof Error && error.name === 'PasswordException' ? 'password' : 'damaged');
  });

  useEffect(() => {
    let isCurrent = true;
    const loadingTask = startLoadingTask(uri);
    loadingTask
      .then((task) => task.promise)
      .then(
        (openedPdf) => {
          setPdf(openedPdf);
          reportLoad(openedPdf.numPages);
        },
        (error: unknown) => isCurrent && reportError(error),
      );
    return () => {
      isCurrent = false;
      // The task owns a worker, even when the file could not be opened.
      void Promise.allSettled([loadingTask.then((task) => task.destroy())]);
    };
  }, [uri]);

  useEffect(() => {
    if (!pdf || !frame.current) return undefined;
    let isCurrent = true;
    renderPage(pdf, page, frame.current.clientWidth * zoom * devicePixelRatio).then(
      (canvas) => {
        canvas.style.width = `${zoom * 100}%`;
        if (isCurrent) frame.current?.replaceChildren(canvas);
      },
      (error: unknown) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [pdf, page, zoom]);

  return (
    <div
      ref={frame}
      tabIndex={0}
      style={{
        flex: '1 1 0',
        alignSelf: 'center',
        width: '100%',
        maxWidth: 1000,
        overflow: 'auto',
      }}
    />
  );
}
