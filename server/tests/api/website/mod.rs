mod forms;
mod legal;
mod pages;
mod share;
