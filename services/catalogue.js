import { CATALOGUE_SCHEMAS, parseCatalogueDocument } from '@sabacho/functions/models/catalogue.js';
import { WHOLE_LIST_DEADLINE_MS } from './deadline.js';

const VERSIONS_KEY = ['catalogueVersions'];

/** The operator's lists, cached whole. One small document says which of them need reloading. */
export function createCatalogue({ backend, queryClient, crashReporter }) {
  const readVersions = () =>
    queryClient.fetchQuery({
      queryKey: VERSIONS_KEY,
      queryFn: () => backend.read('meta/catalogue'),
    });

  async function readRows(name) {
    const documents = await backend.list(name, [], { ms: WHOLE_LIST_DEADLINE_MS });
    const rows = [];
    const malformed = [];
    for (const document of documents) {
      const { data, error } = parseCatalogueDocument(name, document);
      if (error) malformed.push(`${document.id} (${error.issues[0].path.join('.')})`);
      else rows.push(data);
    }
    if (malformed.length > 0) {
      crashReporter.capture(new Error(`Skipped malformed ${name}: ${malformed.join(', ')}`));
    }
    return rows;
  }

  return {
    /** `{ version, rows }` of fields, makers, guns or newsSources. */
    query: (name) => ({
      queryKey: [name],
      async queryFn() {
        const version = (await readVersions())?.[name];
        const cached = queryClient.getQueryData([name]);
        if (version !== undefined && version === cached?.version) return cached;
        return { version, rows: await readRows(name) };
      },
    }),

    async refresh() {
      await queryClient.invalidateQueries({ queryKey: VERSIONS_KEY });
      await queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] in CATALOGUE_SCHEMAS,
      });
    },
  };
}
