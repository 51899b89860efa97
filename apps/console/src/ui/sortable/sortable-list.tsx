import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type DragEndEvent,
  type UniqueIdentifier,
} from '@dnd-kit/core';
import {
  arrayMove,
  SortableContext,
  sortableKeyboardCoordinates,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export const MoveContext = createContext<((from: number, to: number) => void) | null>(null);

interface SortableListProps {
  ids: string[];
  onReorder: (ids: string[]) => void;
  children: ReactNode;
}

/** Reorders by pointer or keyboard, and says so to a screen reader in the teacher's language. */
export function SortableList({ ids, onReorder, children }: SortableListProps) {
  const { t } = useTranslation();
  const sensors = useSensors(
    useSensor(PointerSensor, { activationConstraint: { distance: 4 } }),
    useSensor(KeyboardSensor, { coordinateGetter: sortableKeyboardCoordinates }),
  );

  const indexOf = ({ id }: { id: UniqueIdentifier }) => ids.indexOf(String(id));
  const move = (from: number, to: number) => onReorder(arrayMove(ids, from, to));
  const drop = ({ active, over }: DragEndEvent) => {
    if (over && over.id !== active.id) move(indexOf(active), indexOf(over));
  };

  const place = (index: number) => t('sort.position', { position: index + 1, total: ids.length });
  const announcements: Announcements = {
    onDragStart: ({ active }) => place(indexOf(active)),
    onDragOver: ({ over }) => (over ? place(indexOf(over)) : undefined),
    onDragEnd: () => t('sort.dropped'),
    onDragCancel: () => t('sort.cancelled'),
  };

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      modifiers={[({ transform }) => ({ ...transform, x: 0 })]}
      accessibility={{ announcements, screenReaderInstructions: { draggable: t('sort.help') } }}
      onDragEnd={drop}
    >
      <SortableContext items={ids} strategy={verticalListSortingStrategy}>
        <MoveContext value={move}>{children}</MoveContext>
      </SortableContext>
    </DndContext>
  );
}
