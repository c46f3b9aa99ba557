export { RemoveAdsScreen as default } from '@/features/remove-ads/remove-ads-screen';
