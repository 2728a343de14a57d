use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::catalogue::Category;
use crate::search::ListingDetail;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Favourite {
    pub id: Uuid,
    pub listing_id: String,
    pub category: Category,
    pub added_at: DateTime<Utc>,
    pub listing: ListingDetail,
}

#[derive(Serialize, ToSchema)]
pub struct FavouriteList {
    /// Most recently added first, withdrawn listings included.
    pub items: Vec<Favourite>,
}

#[derive(Deserialize, Validate, ToSchema, IntoParams)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[into_params(parameter_in = Query)]
pub struct FavouriteChange {
    /// When the user made the change. A future time counts as the server's current time.
    #[garde(skip)]
    pub changed_at: DateTime<Utc>,
}
