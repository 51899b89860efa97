import { Drawer, type DrawerProps } from '@mantine/core';
import styles from './student-preview.module.css';

/** A drawer that a plain `StudentPreview` can fill. */
export const PreviewDrawer = (drawer: DrawerProps) => (
  <Drawer
    position="right"
    classNames={{ content: styles.drawer, body: styles.drawerBody }}
    {...drawer}
  />
);
