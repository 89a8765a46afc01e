import {ASSISTANT_TASKS} from '@stublight/domain/assistant/assistantOptions';
import {addChatExchange} from '../../src/features/chat/chatMessages';
import {openSettingsTab} from '../e2e/support/accountActions';
import {getButton, pressButton} from '../e2e/support/actions';
import {
  allowBios,
  askQuestion,
  exhaustExtractionQuota,
  openChat,
  submitDescription,
} from '../e2e/support/assistantActions';
import {openArtist} from '../e2e/support/musicActions';

async function openExtraction({page, openApp}, optionName) {
  await openApp();
  await pressButton(page, optionName);
  await page.getByText('free fill-ins').waitFor();
}

async function openPremiumChat({page, user, openApp}) {
  await user.grantPremium();
  await user.addDemoDiary();
  await openApp();
  await openChat(page);
}

async function openBio(fixtures, artistName, expectedText) {
  await fixtures.user.grantPremium();
  await openArtist(fixtures, artistName);
  await allowBios(fixtures.page);
  await fixtures.page.getByText(expectedText).scrollIntoViewIfNeeded();
}

export const scenes = [
  {
    name: 'describe',
    isMain: true,
    open: fixtures => openExtraction(fixtures, /^Describe/),
  },
  {
    name: 'describe-too-long-offline',
    async open(fixtures) {
      await openExtraction(fixtures, /^Describe/);
      await fixtures.page
        .getByLabel('Your show')
        .fill('What a night. '.repeat(80));
      await fixtures.context.setOffline(true);
      await getButton(fixtures.page, 'Add it yourself').waitFor();
    },
  },
  {
    name: 'describe-quota-used',
    async open(fixtures) {
      await exhaustExtractionQuota(fixtures.pool, fixtures.user.id);
      await openExtraction(fixtures, /^Describe/);
    },
  },
  {
    name: 'draft',
    async open(fixtures) {
      await openExtraction(fixtures, /^Describe/);
      await submitDescription(
        fixtures.page,
        'saw wolf alice at the brudenell in leeds on 03/04/2019',
      );
      await getButton(fixtures.page, 'Save').waitFor();
    },
  },
  {
    name: 'draft-failed',
    async open(fixtures) {
      await openExtraction(fixtures, /^Describe/);
      await submitDescription(fixtures.page, 'qwerty uiop');
      await getButton(fixtures.page, 'Save').waitFor();
    },
  },
  {
    name: 'chat',
    isMain: true,
    async open(fixtures) {
      await openPremiumChat(fixtures);
      await askQuestion(fixtures.page, 'When did I last see Big Thief?');
      await askQuestion(fixtures.page, 'Which Glasgow shows got five stars?');
      await fixtures.page.getByText('rated 5 stars').waitFor();
    },
  },
  {name: 'chat-empty', isMain: true, open: openPremiumChat},
  {
    name: 'chat-pending',
    async open(fixtures) {
      await fixtures.page.route('**/assistant/questions', () => {});
      await openPremiumChat(fixtures);
      await askQuestion(fixtures.page, '東京事変 を最後に見たのはいつ?');
    },
  },
  {
    name: 'chat-error',
    async open(fixtures) {
      await openPremiumChat(fixtures);
      await askQuestion(fixtures.page, 'Which gigs were in the rain?');
      await fixtures.page.getByText("I couldn't understand").waitFor();
      await fixtures.page.route('**/assistant/questions', route =>
        route.abort(),
      );
      await askQuestion(fixtures.page, 'How many shows last year?');
      await fixtures.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'chat-offline',
    async open(fixtures) {
      await openPremiumChat(fixtures);
      await askQuestion(fixtures.page, 'Top 3 artists');
      await fixtures.page.getByText('Your top artists').waitFor();
      await fixtures.context.setOffline(true);
      await fixtures.page.getByText('Connect to ask').waitFor();
    },
  },
  {
    name: 'chat-locked',
    async open({page, openApp}) {
      await openApp();
      await pressButton(page, 'Ask your history');
      await getButton(page, 'See Premium').waitFor();
    },
  },
  {
    name: 'chat-lapsed',
    async open({page, user, openApp}) {
      const citedConcertIds = await user.addConcerts({});
      const answer = {text: "You've been to <b>1 show</b>.", citedConcertIds};
      await addChatExchange(
        user.database,
        'How many shows?',
        answer,
        Date.now(),
      );
      await user.syncRecords();
      await openApp();
      await openChat(page);
      await getButton(page, /Wolf Alice/).waitFor();
    },
  },
  {
    name: 'bio',
    isMain: true,
    async open(fixtures) {
      await openBio(fixtures, 'Wolf Alice', 'Written by AI');
    },
  },
  {
    name: 'bio-unknown-artist',
    async open(fixtures) {
      await openBio(fixtures, 'Unknown Quartet', "doesn't know enough");
    },
  },
  {
    name: 'bio-loading',
    async open(fixtures) {
      await fixtures.page.route('**/assistant/bios', () => {});
      await openBio(fixtures, 'Wolf Alice', /^About$/);
    },
  },
  {
    name: 'bio-error',
    async open(fixtures) {
      await fixtures.page.route('**/assistant/bios', route => route.abort());
      await openBio(fixtures, 'Wolf Alice', "Couldn't reach Stublight");
    },
  },
  {
    name: 'bio-locked',
    async open(fixtures) {
      await openArtist(fixtures, 'Wolf Alice');
      await fixtures.page.getByText('private bio').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'consent-bio',
    async open(fixtures) {
      await fixtures.user.grantPremium();
      await openArtist(fixtures, 'Wolf Alice');
      await getButton(fixtures.page, 'Get a bio').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'consent',
    isMain: true,
    async open({page, openApp}) {
      await page.route('**/api/capabilities', async route => {
        const json = await (await route.fetch()).json();
        json.modelDisclosure.tasks = ASSISTANT_TASKS;
        await route.fulfill({json});
      });
      await Promise.all([
        page.waitForResponse('**/api/capabilities'),
        openApp(),
      ]);
      await pressButton(page, /^Describe/);
      await getButton(page, "Don't allow").waitFor();
    },
  },
  {
    name: 'consent-settings',
    async open({page, openApp}) {
      await openApp();
      await openSettingsTab(page);
      await page.getByText('Nothing goes to Sample AI').click();
      await getButton(page, "Don't allow").waitFor();
    },
  },
];
