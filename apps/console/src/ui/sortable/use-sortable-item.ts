import { useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export interface ListPlace {
  index: number;
  isLast: boolean;
}

/** The props of one item of a `SortableList`, and of the handle that it is dragged by. */
export function useSortableItem(id: string) {
  const { t } = useTranslation();
  const sortable = useSortable({ id, attributes: { roleDescription: t('sort.role') } });
  const { index, items, transform, transition, setActivatorNodeRef, attributes, listeners } =
    sortable;
  const handle = useMemo(
    () => ({ ref: setActivatorNodeRef, ...attributes, ...listeners }),
    [setActivatorNodeRef, attributes, listeners],
  );
  return {
    place: { index, isLast: index === items.length - 1 },
    item: {
      ref: sortable.setNodeRef,
      style: { transform: CSS.Translate.toString(transform), transition },
      'data-dragging': sortable.isDragging || undefined,
    },
    handle,
  };
}
