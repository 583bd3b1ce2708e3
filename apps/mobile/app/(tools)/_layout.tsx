export { ToolNavigator as default } from '@/components/layout/tool-navigator';
