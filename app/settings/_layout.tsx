export { StackLayout as default } from '@/components/navigation/stack-layout';
