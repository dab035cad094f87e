import { zNotificationKind, zRole, zStanding } from '../../src/api/schemas.gen';
import { NOTIFICATION_TYPES } from '../../src/constants/notificationTypes';
import { STACK_ROUTES, TAB_ROUTES } from '../../src/navigation/routeTable';
import { describeNotification } from '../../src/utils/notificationText';

const SUBJECTS_BY_TYPE = {
  role_changed: zRole.options,
  standing_changed: zStanding.options,
  report_outcome: ['actioned', 'dismissed', 'escalated'],
};

describe.each(zNotificationKind.options)('%s', (type) => {
  test('opens a registered screen with every parameter of its path', () => {
    const { screen, params = {} } = NOTIFICATION_TYPES[type].getTarget(
      { refId: '1', channelId: '2' },
      { id: '3' }
    );

    const route = [...STACK_ROUTES, ...TAB_ROUTES].find(
      ({ name }) => name === screen
    );

    const requiredNames = [...route.path.matchAll(/:(\w+)(?![\w?])/g)].map(
      (match) => match[1]
    );
    expect(Object.keys(params)).toEqual(expect.arrayContaining(requiredNames));
  });

  test.each(SUBJECTS_BY_TYPE[type] ?? ['Debate night'])(
    'has a title for %s',
    (subject) => {
      const { title } = describeNotification({
        type,
        actorName: 'Maya',
        subject,
      });

      expect(title).toEqual(expect.not.stringContaining('[missing'));
    }
  );
});
