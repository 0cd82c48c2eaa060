import { createAsset } from '../assets/asset';
import { FONTS } from '../assets/fonts';
import { BASE_STYLES } from './base';
import { CONTROL_STYLES } from './controls';
import { FORM_STYLES } from './form';
import { INVITATION_STYLES } from './invitation';
import { STATUS_STYLES } from './status';
import { THEME_STYLES } from './theme';

const INDENTATION = /^\s+/gm;

const rules = [
  FONTS.fontFaceRules,
  THEME_STYLES,
  BASE_STYLES,
  INVITATION_STYLES,
  CONTROL_STYLES,
  FORM_STYLES,
  STATUS_STYLES,
].join('');

export const STYLESHEET = createAsset(
  'page.css',
  'text/css; charset=utf-8',
  rules.replace(INDENTATION, ''),
);
