import { randomUUID } from 'node:crypto';
import { seedId } from '../../dev/seed/seed';
import { button } from '../browser/matrix';
import type { Scene } from './scene';

const project = `/projects/${seedId('project', 'Spring launch')}`;
const note = `/notes/${seedId('note', 'Launch plan')}`;

export default [
  { name: 'projects-list', path: '/projects' },
  { name: 'projects-empty', path: '/projects', sample: false },
  {
    name: 'projects-new',
    path: '/projects',
    reach: ({ page, t }) => button(page, t('projects.new')).click(),
  },
  { name: 'projects-matrix', path: project },
  {
    name: 'projects-menu',
    path: project,
    reach: ({ page, t }) => button(page, t('projects.menu')).click(),
  },
  { name: 'projects-notes', path: `${project}?view=notes` },
  {
    name: 'projects-note',
    path: note,
    reach: ({ page }) => page.getByRole('heading', { name: 'Prices' }).waitFor(),
  },
  { name: 'projects-note-new', path: `/notes/${randomUUID()}?newIn=unfiled` },
  {
    name: 'projects-picker',
    path: note,
    async reach({ page, t }) {
      await page.getByRole('button', { name: t('projects.note.move') }).click();
      await page.getByRole('radio', { name: 'Webshop' }).waitFor();
    },
  },
] satisfies Scene[];
