export { LicenseTextScreen as default } from '@/features/about/license-text-screen';
