import { DEFAULT_CATEGORIES } from '@porchnote/core/ops/household';
import { expect, test } from 'vitest';
import { STAGES, templateForm, templateGroups, TEMPLATES } from '../../src/lib/editor/templates';
import { sortedCategories } from '../../src/lib/views/filing';
import { editor } from './editor';

test('every template has its own id, and saves undated in its category', () => {
  const { create, rows, on } = editor();
  expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(TEMPLATES.length);
  for (const template of TEMPLATES) {
    const item = create({}, templateForm(template, rows.all('categories')));
    expect(item).toMatchObject({ title: template.title, startAt: null, dueAt: null });
    expect(rows.get('categories', item.categoryId).key).toBe(template.categoryKey);
    expect(on('checklistEntries', item.id)).toHaveLength(template.checklist.length);
  }
});

test('every category is listed, and a stage puts its own first', () => {
  const { rows, maya } = editor();
  maya.adds('categories', { name: 'Garden', colour: '#65A30D', icon: 'flower' });
  const names = (stage) =>
    templateGroups(sortedCategories(rows), stage).map(({ category }) => category.name);
  expect(names(null)).toEqual([...DEFAULT_CATEGORIES.map(({ name }) => name), 'Garden']);
  expect(STAGES.map((stage) => names(stage)[0])).toEqual([
    'Expecting',
    'Baby',
    'Kids and school',
    'Elder care',
  ]);
  expect(names('elders')).not.toContain('Baby');
});
