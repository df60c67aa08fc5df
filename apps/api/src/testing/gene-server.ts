import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { buildSchema, graphql } from 'graphql';

/** The part of Open Targets' schema that the server asks about. */
const SMALL_SCHEMA = `
  type Query {
    disease(efoId: String!): Disease
    mapIds(queryTerms: [String!]!, entityNames: [String!]): MappingResults!
  }
  input Pagination { index: Int!, size: Int! }
  type Disease {
    associatedTargets(Bs: [String!], enableIndirect: Boolean, page: Pagination): AssociatedTargets!
  }
  type AssociatedTargets { rows: [AssociatedTarget!]! }
  type AssociatedTarget { score: Float!, target: Target! }
  type Target { id: String!, approvedName: String! }
  type MappingResults { mappings: [MappingResult!]! }
  type MappingResult { term: String!, hits: [SearchResult!] }
  type SearchResult { id: String!, name: String! }`;

const { REAL_DATA_DIR } = process.env;

export const geneRow = (approvedSymbol: string, score: number) => ({
  score,
  target: { id: `ENSG-${approvedSymbol}`, approvedSymbol, approvedName: `${approvedSymbol} gene` },
});

/**
 * A stand-in for Open Targets on loopback, with each disease's rows by its id. With REAL_DATA_DIR
 * it runs queries against the real schema. `mode` makes it fail in the ways that the real one does.
 */
export async function startGeneServer(diseases: Record<string, ReturnType<typeof geneRow>[]>) {
  const schema = buildSchema(
    REAL_DATA_DIR
      ? readFileSync(path.join(REAL_DATA_DIR, 'genes/schema-26.03.graphql'), 'utf8')
      : SMALL_SCHEMA,
  );
  const state = {
    mode: 'working' as 'working' | 'errors' | 'down' | 'silent',
    requests: [] as unknown[],
  };
  const hitsOf = (term: string) =>
    Object.values(diseases)
      .flat()
      .filter(({ target }) => target.approvedSymbol.toUpperCase().includes(term.toUpperCase()))
      .map(({ target }) => ({ id: target.id, name: target.approvedSymbol }));
  const rootValue = {
    mapIds: ({ queryTerms }: { queryTerms: string[] }) => ({
      mappings: queryTerms.map((term) => ({ term, hits: hitsOf(term) })),
    }),
    disease: ({ efoId }: { efoId: string }) =>
      diseases[efoId] && {
        associatedTargets({ Bs = [] as string[], page = { index: 0, size: 25 } }) {
          if (state.mode === 'errors') throw new Error('Internal server error');
          const rows = diseases[efoId]?.filter(({ target }) => !Bs[0] || Bs.includes(target.id));
          return { rows: rows?.slice(page.index * page.size, (page.index + 1) * page.size) };
        },
      },
  };
  const server = createServer(async (request, response) => {
    const { query, variables } = (await json(request)) as { query: string; variables: never };
    state.requests.push(variables);
    if (state.mode === 'silent') return;
    if (state.mode === 'down') return void response.writeHead(502).end('<h1>Bad Gateway</h1>');
    const result = await graphql({ schema, source: query, variableValues: variables, rootValue });
    response.writeHead('data' in result ? 200 : 400).end(JSON.stringify(result));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    stop: () => server.close().closeAllConnections(),
  });
}
