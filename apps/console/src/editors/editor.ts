import type { Content, KeyOf, Kind, QuestionOf } from '@icc/domain';
import type { Edit } from './edit';

export type ContentOf<K extends Kind> = Content<QuestionOf<K>, KeyOf<K>>;

export interface EditorProps<K extends Kind> {
  content: ContentOf<K>;
  edit: Edit<ContentOf<K>>;
}
