import common from './common.json';
import formats from './formats.json';
import validation from './validation.json';
import failures from './failures.json';
import errors from './errors.json';
import offline from './offline.json';
import auth from './auth.json';
import properties from './properties.json';
import setup from './setup.json';
import calendar from './calendar.json';
import stays from './stays.json';
import house from './house.json';
import photos from './photos.json';
import members from './members.json';
import settings from './settings.json';
import sharing from './sharing.json';
import imports from './import.json';
import push from './push.json';
import year from './year.json';
import rotation from './rotation.json';

export default {
  common,
  formats,
  validation,
  failures,
  errors,
  offline,
  auth,
  properties,
  setup,
  calendar,
  stays,
  house,
  photos,
  members,
  settings,
  sharing,
  import: imports,
  push,
  year,
  rotation,
};
