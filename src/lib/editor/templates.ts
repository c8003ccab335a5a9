// The ready-made items that ship with the app.
import { KINDS, type Category } from '@porchnote/core/model';
import { z } from 'zod';

import bundled from '../../../assets/templates.json';
import { BLANK_FORM, type ItemForm } from './form';

export const STAGES = ['expecting', 'infant', 'children', 'elders'] as const;

const template = z.object({
  id: z.string(),
  categoryKey: z.string(),
  kind: z.enum(KINDS),
  title: z.string(),
  description: z.string(),
  checklist: z.array(z.string()).default([]),
  /** A template that names none suits every family. */
  stages: z.array(z.enum(STAGES)).default([...STAGES]),
});

export type Stage = (typeof STAGES)[number];
export type Template = z.output<typeof template>;

export const TEMPLATES: readonly Template[] = z.array(template).parse(bundled);

export function templateForm(
  { kind, title, description, checklist, categoryKey }: Template,
  categories: readonly Category[],
): ItemForm {
  return {
    ...BLANK_FORM,
    kind,
    title,
    description,
    categoryId: categories.find(({ key }) => key === categoryKey)?.id ?? null,
    checklist: checklist.map((text) => ({ text, saved: null })),
  };
}

export interface TemplateGroup {
  category: Category;
  templates: Template[];
}

/** A household's own categories have no templates, and are listed for their "Custom task". */
export function templateGroups(
  categories: readonly Category[],
  stage: Stage | null,
): TemplateGroup[] {
  const suited = TEMPLATES.filter(({ stages }) => !stage || stages.includes(stage));
  const madeForStage = ({ templates }: TemplateGroup): number =>
    stage ? templates.filter(({ stages }) => stages.length < STAGES.length).length : 0;
  return categories
    .map((category) => ({
      category,
      templates: suited.filter(({ categoryKey }) => categoryKey === category.key),
    }))
    .filter(({ category, templates }) => templates.length > 0 || !category.isDefault)
    .sort((a, b) => madeForStage(b) - madeForStage(a));
}
