import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorReply } from '@rare/core/contract/client';
import type { Route } from '@rare/core/contract/route';
import * as z from 'zod';
import { perContext } from '../../context';

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });
const binary = z.string().meta({ format: 'binary' });
const refusal = errorReply.meta({ id: 'Error' });

function describe(tag: string, route: Route): RouteConfig {
  const upload = { 'multipart/form-data': { schema: z.object({ file: binary }) } };
  const content = route.upload ? upload : route.body && json(route.body);
  return {
    method: route.method.toLowerCase() as RouteConfig['method'],
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    tags: [tag],
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    request: {
      params: route.params as z.ZodObject,
      query: route.query as z.ZodObject,
      body: content && { required: true, content },
    },
    responses: {
      [route.status ?? 200]: {
        description: 'Success',
        content: route.response === 'file' ? { '*/*': { schema: binary } } : json(route.response),
      },
      default: { description: 'A refusal', content: json(refusal) },
    },
  };
}

export const openApiDocument = perContext((ctx) => {
  const routes = ctx.modules.flatMap(({ name, handlers }) =>
    handlers.map(({ route }) => ({ type: 'route' as const, route: describe(name, route) })),
  );
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  const generator = new OpenApiGeneratorV31([
    { type: 'component', componentType: 'securitySchemes', name: 'bearer', component: bearer },
    ...routes,
  ]);
  return {
    ...generator.generateDocument({
      openapi: '3.1.0',
      info: { title: 'Rare Disease Patient Community', version: '1' },
      servers: [{ url: '/api' }],
    }),
  };
});
