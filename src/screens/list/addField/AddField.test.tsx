import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  finishRowAnimations,
  getAddField,
  queryRow,
  submitDraft,
  typeDraft,
} from '../../../../tests/support/screens/listScreen';
import { getTask, pressByRole, renderApp } from '../../../../tests/support/screens/renderApp';

describe('one task', () => {
  test('is added to Either', async () => {
    await renderApp();

    await submitDraft('  Buy   milk ');

    expect(queryRow('Buy milk')).toHaveAccessibleName('Buy milk, assigned to either of you');
  });

  test.each([
    ['Me', 'you'],
    ['Sam', 'Sam'],
  ])('is added for %s when that option is chosen', async (option, expectedAssignee) => {
    const { getAnnouncement } = await renderApp();
    typeDraft('Buy milk');
    await pressByRole('radio', option);

    await submitDraft();

    expect(getAnnouncement()).toBe(`Added “Buy milk” for ${expectedAssignee}`);
  });

  test('leaves the field empty', async () => {
    await renderApp();

    await submitDraft('Buy milk');

    expect(getAddField()).toHaveDisplayValue('');
  });

  test('is submitted by a Return that arrives as a line break', async () => {
    await renderApp();
    typeDraft('Buy milk');

    typeDraft('Buy\n milk');
    await finishRowAnimations();

    expect(queryRow('Buy milk')).toBeOnTheScreen();
  });

  test('is not added from blank text', async () => {
    const { client } = await renderApp();

    await submitDraft('   ');

    expect(client.listStore.getState().tasks.size).toBe(0);
  });

  test('closes the keyboard when Return is pressed on an empty field', async () => {
    await renderApp();
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await submitDraft();

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });

  test('stays in the field, with the limit, when its title is too long', async () => {
    await renderApp();

    await submitDraft('a'.repeat(201));

    expect(screen.getByRole('alert', { name: /up to 200 characters/ })).toBeOnTheScreen();
    expect(getAddField()).toHaveDisplayValue('a'.repeat(201));
  });
});

describe('a repeat phrase', () => {
  test('is previewed while typing', async () => {
    await renderApp();

    typeDraft('Clean oven 2 weeks after done');

    expect(screen.getByRole('switch', { name: 'Repeat: 2 weeks after done' })).toBeChecked();
  });

  test('becomes the rule of the task', async () => {
    const { client } = await renderApp();

    await submitDraft('Water plants every Sunday');

    expect(getTask(client, 'Water plants').repeatWeekdays).toEqual([0]);
  });

  test('stays in the title after a tap on the badge', async () => {
    const { client } = await renderApp();
    typeDraft('Cancel Guardian Weekly');
    await pressByRole('switch', /^Repeat/);

    await submitDraft();

    expect(getTask(client, 'Cancel Guardian Weekly').repeatMode).toBe('none');
  });
});

describe('a pasted list', () => {
  const PASTED_TEXT = '- Buy milk\r\n\r\n2. Water plants every Sunday\r\n[ ] Call Mum';

  test('becomes one task a line after one confirmation', async () => {
    const { partnerClient } = await renderApp();
    typeDraft(PASTED_TEXT);

    await pressByRole('button', 'Add 3 tasks');
    await finishRowAnimations();

    const titles = [...partnerClient.listStore.getState().tasks.values()].map(({ title }) => title);
    expect(titles).toEqual(['Buy milk', 'Water plants', 'Call Mum']);
  });

  test('stays in the field after Cancel', async () => {
    const { client } = await renderApp();
    typeDraft(PASTED_TEXT);

    await pressByRole('button', 'Cancel');

    expect(client.listStore.getState().tasks.size).toBe(0);
    expect(getAddField().props.value).toBe(PASTED_TEXT);
  });

  test('names the limit when it has too many lines', async () => {
    await renderApp();

    typeDraft('Task\n'.repeat(101));

    expect(screen.getByRole('alert', { name: /up to 100 lines/ })).toBeOnTheScreen();
  });
});
