import { screen } from '@testing-library/react-native';
import { createChapterWithMembers } from '../../support/community';
import { pressControl, renderApp } from '../../support/renderApp';

let president;
let member;

beforeEach(async () => {
  ({ president, member } = await createChapterWithMembers());
});

test('a member’s profile leads their leader to the roster entry', async () => {
  await renderApp({ actor: president, path: `members/${member.id}` });

  await pressControl('Profile options');
  await pressControl('Open roster entry');

  expect(await screen.findByText('Set standing')).toBeOnTheScreen();
});

test('a president asks the state officers for a role change', async () => {
  await renderApp({ actor: president, path: `roster/members/${member.id}` });

  await pressControl(/^Request a role change/);

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue(
    'Role change for Remy Castellanos'
  );
});
