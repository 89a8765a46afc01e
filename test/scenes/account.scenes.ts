import {requestSignInCode} from '../e2e/support/actions';

export const scenes = [
  {
    name: 'sign-in',
    isMain: true,
    async open({page}) {
      await page.goto('/');
      await page.getByLabel('Email address').waitFor();
    },
  },
  {
    name: 'verify-code',
    isMain: true,
    async open({page, user}) {
      await page.goto('/');
      await requestSignInCode(page, user.email);
      await page.getByLabel('Six-digit code').fill('481');
    },
  },
];
