export { Panes as StackScreens } from './Panes';
