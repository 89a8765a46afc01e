import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {LEGAL_PAGE_PATHS} from '@stublight/domain/account/legalPagePaths';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {renderTemplate} from '../http/renderTemplate';

const PAGES = [
  {name: 'privacy', path: LEGAL_PAGE_PATHS.privacy, title: 'Privacy policy'},
  {name: 'terms', path: LEGAL_PAGE_PATHS.terms, title: 'Terms of use'},
  {
    name: 'accountDeletion',
    path: LEGAL_PAGE_PATHS.accountDeletion,
    title: 'Delete your account',
  },
];

/** The pages that the App Store and Google Play require. */
export const legalRoutes: FastifyPluginAsyncZod = async server => {
  for (const {name, path, title} of PAGES) {
    server.get(
      path,
      {config: {isPublic: true}, schema: {summary: `Get the page "${title}"`}},
      (_, reply) =>
        reply.type('text/html; charset=utf-8').send(
          renderTemplate(`legal/${name}`, {
            title,
            pages: PAGES,
            operatorName: server.config.OPERATOR_NAME,
            operatorEmail: server.config.OPERATOR_EMAIL,
            purgeDayCount: PURGE_AFTER_DAYS,
          }),
        ),
    );
  }
};
