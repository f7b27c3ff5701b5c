DROP TABLE deals, deal_days;
