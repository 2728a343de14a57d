//! The public exposé that a shared link opens.

mod categories;
mod contacts;
mod format;
mod site;
mod view;

use askama::Template;
use axum::Router;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use axum::routing::get;
use itertools::Itertools;
use url::Url;

use self::contacts::ContactCard;
use self::format::Formatter;
use self::site::Location;
use self::view::{Expose, Section};
use super::page::{Page, render_page};
use super::status::StatusPage;
use crate::catalogue::ListingStatus;
use crate::clock::convert_to_berlin_date;
use crate::search::ListingDetail;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "website/share/expose.html")]
struct SharePage {
    page: Page,
    listing: ListingDetail,
    url: String,
    /// The picture of link previews, which need an absolute address.
    image_url: Option<Url>,
    category_name: String,
    expose: Expose,
    location: Location,
    site_sections: Vec<Section>,
    contacts: Vec<ContactCard>,
    updated_on: String,
}

impl SharePage {
    fn new(state: &AppState, page: Page, listing: ListingDetail) -> Self {
        let public_url = &state.config.public_url;
        let formatter = Formatter(page.locale);
        let url = format!("{public_url}share/{}", listing.id);
        let today = convert_to_berlin_date(state.clock.now());
        Self {
            image_url: listing
                .thumbnail
                .as_ref()
                .and_then(|path| public_url.join(path).ok()),
            category_name: format::get_variant_name(listing.category),
            expose: categories::build_expose(formatter, &listing, today),
            location: site::build_location(formatter, &listing),
            site_sections: site::build_site_sections(formatter, &listing),
            contacts: contacts::build_contact_cards(formatter, &listing, &url),
            updated_on: formatter.format_date(convert_to_berlin_date(listing.updated_at)),
            url,
            listing,
            page,
        }
    }

    /// Returns the text of link previews.
    fn build_summary(&self) -> String {
        let category = self
            .page
            .translate_group_key("category", &self.category_name);
        let figures = self.expose.figures.iter();
        std::iter::once(format!("{category} in {}", self.listing.city))
            .chain(figures.map(|figure| format!("{}: {}", figure.label, figure.value)))
            .join(" · ")
    }
}

pub fn build_router() -> Router<AppState> {
    Router::new().route("/share/{id}", get(show_expose))
}

async fn show_expose(
    State(state): State<AppState>,
    page: Page,
    Path(id): Path<String>,
) -> Response {
    let Some(listing) = state.search.index().get_listing_detail(&id) else {
        return StatusPage::new(
            page,
            StatusCode::NOT_FOUND,
            "map-search-outline",
            "status.unknown_listing",
        )
        .into_response();
    };
    if listing.status == ListingStatus::Withdrawn {
        return StatusPage::new(page, StatusCode::GONE, "cancel", "status.withdrawn_listing")
            .with_subject(format!("{}, {}", listing.name, listing.city))
            .into_response();
    }
    render_page(StatusCode::OK, &SharePage::new(&state, page, listing))
}
