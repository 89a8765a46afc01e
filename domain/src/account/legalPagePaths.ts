export const LEGAL_PAGE_PATHS = {
  privacy: '/legal/privacy',
  terms: '/legal/terms',
  accountDeletion: '/legal/delete-account',
};

export type LegalPageName = keyof typeof LEGAL_PAGE_PATHS;
