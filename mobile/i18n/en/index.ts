import auth from './auth.json';
import common from './common.json';
import conditions from './conditions.json';
import errors from './errors.json';
import feed from './feed.json';
import history from './history.json';
import inbox from './inbox.json';
import invites from './invites.json';
import photos from './photos.json';
import plots from './plots.json';
import recommendations from './recommendations.json';
import settings from './settings.json';
import treatments from './treatments.json';
import validation from './validation.json';
import voice from './voice.json';

export const en = {
  auth,
  common,
  conditions,
  errors,
  feed,
  history,
  inbox,
  invites,
  photos,
  plots,
  recommendations,
  settings,
  treatments,
  validation,
  voice,
};
