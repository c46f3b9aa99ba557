export { NotFoundScreen as default } from '@/features/recovery/not-found-screen';
