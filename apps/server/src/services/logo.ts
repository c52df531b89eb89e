import { readFileSync } from 'node:fs';
import { templatePath } from './html';

export const logoSvg = readFileSync(templatePath('logo.svg'), 'utf8');
