import { sharePdf } from '../services/sharePdf';
import { externalApi } from './externalApi';

/** A document is `{ renderHtml, fileName, title }`; `renderHtml(services)` may be async. */
export const { usePrintDocumentMutation, useShareDocumentMutation } =
  externalApi.injectEndpoints({
    endpoints: build => ({
      printDocument: build.mutation({
        query:
          ({ renderHtml }) =>
          async services =>
            services.printer.printHtml(await renderHtml(services)),
      }),
      shareDocument: build.mutation({
        query:
          ({ renderHtml, fileName, title }) =>
          async services =>
            sharePdf(services, {
              html: await renderHtml(services),
              fileName,
              title,
            }),
      }),
    }),
  });
