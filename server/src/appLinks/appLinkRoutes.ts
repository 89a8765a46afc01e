import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

/** Each file lists no app until its variables are set, so links then open in the browser. */
export const appLinkRoutes: FastifyPluginAsyncZod = async server => {
  const {config} = server;

  server.get(
    '/.well-known/apple-app-site-association',
    {
      config: {isPublic: true},
      schema: {summary: 'List the iOS apps that open shared tickets'},
    },
    () => ({
      applinks: {
        details: config.APP_LINK_APPLE_APP_IDS.map(appId => ({
          appIDs: [appId],
          components: [{'/': '*/s/*'}],
        })),
      },
    }),
  );

  server.get(
    '/.well-known/assetlinks.json',
    {
      config: {isPublic: true},
      schema: {summary: 'List the Android apps that open shared tickets'},
    },
    () =>
      config.APP_LINK_ANDROID_FINGERPRINTS.map(fingerprint => ({
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: config.APP_LINK_ANDROID_PACKAGE,
          sha256_cert_fingerprints: [fingerprint],
        },
      })),
  );
};
