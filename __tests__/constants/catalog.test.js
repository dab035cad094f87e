import { CATALOG_ENTRIES, CATALOG_SECTIONS } from '../../src/constants/catalog';
import { ACCESS } from '../../src/navigation/access';
import { STACK_ROUTES, TAB_ROUTES } from '../../src/navigation/routeTable';

const ROUTES = [...TAB_ROUTES, ...STACK_ROUTES];

function listAccessibleRouteNames(profile) {
  return ROUTES.filter(({ access = ACCESS.member }) => access({ profile })).map(
    ({ name }) => name
  );
}

test.each(['member', 'chapter_officer', 'state_officer'])(
  'every entry available to a %s opens a screen that the role may access',
  (role) => {
    const profile = { role, status: 'active' };

    const screenNames = Object.values(CATALOG_ENTRIES)
      .filter(({ isAvailable = () => true }) => isAvailable(profile, {}))
      .map(({ screenName }) => screenName);

    expect(listAccessibleRouteNames(profile)).toEqual(
      expect.arrayContaining(screenNames)
    );
  }
);

test('every section header opens a registered screen', () => {
  const screenNames = CATALOG_SECTIONS.map(({ screenName }) => screenName);

  expect(ROUTES.map(({ name }) => name)).toEqual(
    expect.arrayContaining(screenNames)
  );
});
