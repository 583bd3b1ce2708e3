export { CampaignScreen as default } from '@/components/campaign/campaign-screen';
