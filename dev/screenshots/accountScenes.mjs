// Signing in, linking and the screens under Profile.
import { generateEmail } from '../harness/apiClient.mjs';
import { agePairingCode } from '../harness/testShop.mjs';
import { drawPortrait } from '../simulator/photos.mjs';
import { emulateLargeText } from './largeText.mjs';
import { failRequests, holdRequests, interceptRequests, scene } from './scene.mjs';

const PHOTO_PATH_PATTERN = /^\/v1\/account\/photo$/;
const TEAM_PATH_PATTERN = /^\/v1\/team$/;

/** Taps the buttons or rows that carry the texts of `keys`, in order. */
async function tapTexts(app, keys) {
  for (const key of keys) await app.getRow(app.t(key)).last().click();
}

async function requestResetLink(app, email) {
  await app.open();
  await tapTexts(app, ['auth.signIn.forgotPassword']);
  await app.getField(app.t('auth.email')).fill(email);
  await tapTexts(app, ['auth.forgot.submit']);
  await app.getText(app.t('auth.forgot.sent')).waitFor();
}

const SIGNED_OUT_SCENES = {
  'sign-in': [],
  'sign-in-invalid': ['auth.signIn.title'],
  register: ['auth.signIn.createAccount'],
  'register-invalid': ['auth.signIn.createAccount', 'auth.register.submit'],
  'forgot-password': ['auth.signIn.forgotPassword'],
};

const NO_SHOP_SCENES = {
  'link-shop': [],
  'link-shop-invalid': ['link.pairing.submit'],
  invitation: ['link.pairing.otherAction'],
};

const PROFILE_SCENES = {
  profile: [],
  'profile-photo-menu': ['photo.change'],
  'profile-language': ['profile.language'],
  'profile-sign-out': ['profile.signOut.title'],
  'edit-name': ['auth.displayName'],
  'change-password': ['profile.password.title'],
  'delete-account': ['profile.deletion.title'],
  managers: ['team.title'],
  'manager-detail': ['team.title', 'team.manager'],
  'invite-manager': ['team.title', 'team.invite.title'],
  'invite-manager-invalid': ['team.title', 'team.invite.title', 'team.invite.submit'],
  'linked-shops': ['team.linkedShops.title'],
  'notification-switches': ['notifications.allOn'],
};

const LARGE_TEXT_SCENE_NAMES = [
  'sign-in',
  'register-invalid',
  'link-shop-invalid',
  'profile',
  'profile-sign-out',
  'managers',
  'invite-manager',
  'notification-switches',
];

/** Defines a scene for each entry of `keysByName`. `open` leads to the screen of the first tap. */
function defineScenes(keysByName, open, namePrefix = '') {
  for (const [name, keys] of Object.entries(keysByName)) {
    const defineScene = (title, hasLargeText) =>
      scene(title, async ({ app, capture, getChain, owner }) => {
        if (hasLargeText) await emulateLargeText(app);
        await open(app, { getChain, owner });
        await tapTexts(app, keys);
        await capture();
      });

    defineScene(namePrefix + name, false);
    if (LARGE_TEXT_SCENE_NAMES.includes(namePrefix + name)) defineScene(`large-text-${name}`, true);
  }
}

async function openProfile(app, { owner }) {
  await app.signIn(owner);
  await app.openProfile();
}

defineScenes(SIGNED_OUT_SCENES, async (app) => {
  await app.open();
  await app.getField(app.t('auth.email')).waitFor();
});

defineScenes(NO_SHOP_SCENES, async (app, { owner }) => {
  await app.signIn(owner);
  await app.getField(app.t('link.pairing.codeLabel')).waitFor();
});

defineScenes(PROFILE_SCENES, async (app, { getChain }) => openProfile(app, await getChain()));

defineScenes(
  PROFILE_SCENES,
  async (app, { getChain }) => openProfile(app, await getChain('long')),
  'long-',
);

scene('sign-in-refused', async ({ app, capture, owner }) => {
  await app.open();
  await app.submitSignIn({ email: owner.email, password: 'wrong-password' });
  await app.getText(app.t('errors.invalid_credentials.title')).waitFor();
  await capture();
});

scene('forgot-password-sent', async ({ app, capture }) => {
  await requestResetLink(app, generateEmail());
  await capture();
});

for (const name of ['reset-page', 'reset-page-expired']) {
  scene(name, async ({ app, backend, capture, locale, owner }) => {
    await owner.api.patch('/v1/account', { language: locale.slice(0, 2) });
    await requestResetLink(app, owner.email);
    const { link } = await backend.mailCatcher.takeMail(owner.email, 'link');
    await app.page.goto(name === 'reset-page' ? link : `${link}0`);
    await capture();
  });
}

scene('link-shop-expired', async ({ app, backend, capture, createShop, owner }) => {
  const shop = await createShop({ owner: null });
  const { code } = await shop.agent.createPairingCode();
  await agePairingCode(backend, shop, 16);
  await app.signIn(owner);
  await app.submitPairingCode(code);
  await app.getText(app.t('errors.pairing_code_expired.title')).waitFor();
  await capture();
});

scene('profile-of-manager', async ({ app, capture, getChain }) => {
  await app.signIn((await getChain()).manager);
  await app.openProfile();
  await capture();
});

scene.describe(() => {
  scene.beforeEach(async ({ app, createShop, owner }) => {
    await createShop();
    await app.signIn(owner);
  });

  scene('profile-one-shop', async ({ app, capture }) => {
    await app.openProfile();
    await capture({ isScrolledToEnd: true });
  });

  scene('profile-photo', async ({ app, capture }) => {
    await app.openProfile();
    await app.choosePhoto(await drawPortrait('owner'));
    await app.getText(app.t('photo.updated')).waitFor();
    await capture();
  });

  scene('profile-photo-uploading', async ({ app, capture }) => {
    await holdRequests(app, PHOTO_PATH_PATTERN);
    await app.openProfile();
    await app.choosePhoto(await drawPortrait('owner'));
    await app.page.getByLabel(app.t('photo.uploading')).waitFor();
    await capture();
  });

  scene('profile-photo-failed', async ({ app, capture }) => {
    await failRequests(app, PHOTO_PATH_PATTERN);
    await app.openProfile();
    await app.choosePhoto(await drawPortrait('owner'));
    await app.getText(app.t('photo.notUpdated')).waitFor();
    await capture();
  });

  scene('profile-photo-denied', async ({ app, capture }) => {
    await app.setPermission('photo', 'denied');
    await app.open();
    await app.openProfile();
    await app.openPhotoLibrary();
    await app.getButton(app.t('common.openSettings')).waitFor();
    await capture();
  });

  scene('profile-notifications-denied', async ({ app, capture }) => {
    await app.setPermission('push', 'denied');
    await app.open();
    await app.openProfile();
    await app.getText(app.t('notifications.blockedTitle')).waitFor();
    await capture();
  });

  scene('edit-name-discard', async ({ app, capture }) => {
    await tapTexts(app, ['profile.title', 'auth.displayName']);
    await app.getField(app.t('auth.displayName')).fill('Lan');
    await app.goBack();
    await app.getText(app.t('common.discard.title')).waitFor();
    await capture();
  });

  scene('crash', async ({ app, capture }) => {
    await interceptRequests(app, TEAM_PATH_PATTERN, (route) => route.fulfill({ json: {} }));
    await app.openProfile();
    await app.getText(app.t('common.crash.title')).waitFor();
    await capture();
  });

  scene('managers-empty', async ({ app, capture }) => {
    await tapTexts(app, ['profile.title', 'team.title']);
    await capture();
  });

  scene('managers-loading', async ({ app, capture }) => {
    await holdRequests(app, TEAM_PATH_PATTERN);
    await tapTexts(app, ['profile.title', 'team.title']);
    await capture({ isLoading: true });
  });

  scene('managers-failed', async ({ app, capture }) => {
    await failRequests(app, TEAM_PATH_PATTERN);
    await tapTexts(app, ['profile.title', 'team.title']);
    await capture();
  });

  scene('linked-shops-last-owner', async ({ app, capture }) => {
    await tapTexts(app, ['profile.title', 'team.linkedShops.title', 'team.linkedShops.unlink']);
    await app.getButton(app.t('team.linkedShops.unlink')).click();
    await app.getText(app.t('errors.last_owner.title')).waitFor();
    await capture();
  });
});
