export { ClassLayout as default } from '../../../../features/classes/class-layout';
