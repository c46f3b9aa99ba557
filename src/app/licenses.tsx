export { LicenseListScreen as default } from '@/features/about/license-list-screen';
